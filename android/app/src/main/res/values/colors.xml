<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#D01040</color>
    <color name="ic_launcher_background">#D01040</color>
</resources>
