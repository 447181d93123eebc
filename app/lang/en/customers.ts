export const customers = {
  customers: {
    new: 'New customer',
    edit: 'Edit customer',
    choose: 'Choose a customer',
    searchPlaceholder: 'Name, city or contact',
    businessName: 'Business name',
    contactName: 'Contact person',
    postalCode: 'Postal code',
    city: 'City',
    empty: {
      title: 'No customers yet',
      message: 'Add the businesses you visit to take their orders and keep track of every contact.',
      action: 'Add your first customer',
    },
  },
  errors: {},
};
