/** Returns a file for `chooseFiles`. */
export function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Updates three products of the first demo supplier, adds two, and has two invalid rows. */
export const PRICE_LIST = createFile(
  'price-list-2027.csv',
  `Codice;Descrizione;Categoria;Prezzo;U.M.;IVA
OL-750;Extra virgin olive oil 750 ml;Oils;13,40;bottle;4
SG-340;Tomato and basil sauce 340 g;Sauces;3,60;jar;10
GB-001;Gift box;Gifts;on request;box;22
PA-700;Bronze-cut paccheri 500 g;Pasta;3,10;bag;4
;Truffle oil 100 ml;Oils;9,80;bottle;10
AC-100;Aged balsamic vinegar 100 ml;Vinegars;1.024,00;bottle;10
OL-250;Lemon olive oil 250 ml;Oils;6,40;bottle;4
`
);

/** Has three new customers, one that the demo data has, and one invalid row. */
export const CUSTOMER_LIST = createFile(
  'customers.csv',
  `Ragione sociale;Indirizzo;CAP;Città;Telefono;E-mail;Lat;Lon
Bar Aurelio;Via Appia 4;00184;Roma;06 0012345;info@example.com;41,8859;12,5089
Alimentari Centrale;Via del Mercato 12;40121;Bologna;;;;
Enoteca del Duomo;Corso Canalgrande 9;41121;Modena;059 000111;ask Anna;;
;Via Emilia 30;43121;Parma;;;;
Trattoria del Porto;;;Castro;;;;
`
);

export async function openCatalogImport(app) {
  await app.openTab('Catalog');
  await app.pressButton('Import');
  await app.pressButton('Price list');
}

export async function selectImportSupplier(app, name) {
  await app.pressButton('Change supplier');
  await app.pressButton(name);
}

export async function openCustomerImport(app) {
  await app.pressButton('More actions');
  await app.pressButton('Import customers');
}
