export const catalog = {
  catalog: {
    searchPlaceholder: 'Name or code',
    showList: 'Show as a list',
    showGrid: 'Show as an image grid',
    empty: {
      title: 'No catalogs yet',
      message: 'Add a company you represent, then import its price list or enter products one by one.',
    },
    noProducts: {
      title: 'No products yet',
      message: 'This supplier’s catalog is empty.',
      action: 'Add a product',
    },
  },
  products: {
    new: 'New product',
    edit: 'Edit product',
    code: 'Code',
    category: 'Category',
    unitPrice: 'Unit price',
    unit: 'Unit',
    unitPlaceholder: 'bottle, kg, box…',
    packSize: 'Pack size',
  },
  errors: {
    duplicateProductCode: 'Another product of this supplier has this code.',
    archivedProductCode: 'This code belongs to a deleted product that past orders refer to.',
  },
};
