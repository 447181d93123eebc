export const suppliers = {
  suppliers: {
    title: 'Suppliers',
    supplier: 'Supplier',
    new: 'New supplier',
    edit: 'Edit supplier',
    choose: 'Choose a supplier',
    productCount_one: '{{count, number}} product',
    productCount_other: '{{count, number}} products',
    addLogo: 'Add a logo',
    changeLogo: 'Change the logo',
    removeLogo: 'Remove the logo',
    logoHint: 'It heads this supplier’s orders.',
    delete: 'Delete supplier',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage_zero: 'This can’t be undone.',
    deleteMessage_one: 'Its product is deleted too, with its images and technical sheet.',
    deleteMessage_other: 'Its {{count, number}} products are deleted too, with their images and technical sheets.',
    empty: {
      title: 'No suppliers yet',
      message: 'Add each company you represent. Every one gets its own catalog and order numbers.',
      action: 'Add your first supplier',
    },
  },
  errors: {
    supplierHasOrders: 'This supplier has orders, so it can’t be deleted.',
  },
};
