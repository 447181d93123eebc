<resources>
    <color name="background">#050505</color>
    <color name="primary">#FF6B87</color>
</resources>
