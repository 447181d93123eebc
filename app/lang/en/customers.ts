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
  location: {
    noMap: 'The map isn’t available in this version of the app.',
    noMapsApp: 'No maps app on this device can give directions.',
    noDestination: 'Add an address or a pin to get directions.',
    useMyPosition: 'Use my position',
  },
  errors: {
    positionUnavailable: 'Your position can’t be found. Check that location is on, and try again.',
  },
};
