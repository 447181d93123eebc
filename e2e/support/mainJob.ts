const PRODUCTS = [
  {
    Name: 'Extra virgin olive oil 750 ml',
    Code: 'OL-750',
    Category: 'Oils',
    'Unit price': '12,90',
    Unit: 'bottle',
    VAT: '4',
  },
  {
    Name: 'Tomato and basil sauce 340 g',
    Code: 'SG-340',
    Category: 'Sauces',
    'Unit price': '3.40',
    Unit: 'jar',
    VAT: '10',
  },
];

/** Enters a customer, a supplier with a 300 × 120 logo, and two products. */
export async function enterFirstRecords(app) {
  await app.pressButton('Add your first customer');
  await app.fillFields({ 'Business name': 'Alimentari <Centrale>', Address: 'Via del Mercato 12', City: 'Bologna' });
  await app.pressButton('Save');

  await app.openTab('Catalog');
  await app.pressButton('Add your first supplier');
  await app.chooseFiles(/Add a logo/, await app.createImageFile('logo.png', { width: 300, height: 120 }));
  await app.getButton('Remove the logo').waitFor();
  await app.fillFields({ Name: 'Frantoio Valverde', Address: 'Strada degli Ulivi 3, Spoleto' });
  await app.pressButton('Save');

  for (const fields of PRODUCTS) {
    await app.pressButton('New product');
    await app.fillFields(fields);
    await app.pressButton('Save');
    await app.getText(fields.Code).waitFor();
  }
}

export async function openFirstPicker(app) {
  await app.openTab('Orders');
  await app.pressButton('Take your first order');
  await app.pressButton(/Alimentari/);
  await app.pressButton(/Frantoio Valverde/);
}
