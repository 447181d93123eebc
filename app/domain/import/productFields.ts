import type { FieldDefinitions } from './columns';

export type ProductField = 'code' | 'name' | 'category' | 'price' | 'unit' | 'vat' | 'packSize';

export const PRODUCT_FIELDS: FieldDefinitions<ProductField> = {
  code: {
    isRequired: true,
    headerKeys: [
      'code codice cod codigo',
      'sku itemno itemnumber itemcode productcode productno productnumber articleno articlenumber partno partnumber ' +
        'codicearticolo codiceprodotto codart codarticolo artikelnummer artikelnr artnr codearticle',
      'reference ref referencia',
    ],
  },
  name: {
    headerKeys: [
      'name nome nom nombre',
      'productname itemname nomeprodotto nomearticolo artikelname produktname',
      'description descrizione bezeichnung artikelbezeichnung designation descripcion itemdescription ' +
        'productdescription descrizionearticolo descrizioneprodotto',
      'product prodotto produkt produit producto beschreibung',
    ],
  },
  category: {
    headerKeys: [
      'category categoria kategorie categorie',
      'categories productcategory productgroup group family famiglia gruppo warengruppe famille familia',
    ],
  },
  price: {
    isRequired: true,
    headerKeys: [
      'price prezzo preis prix precio',
      'unitprice listprice netprice saleprice regularprice prezzounitario prezzolistino prezzodilistino prezzonetto ' +
        'listino einzelpreis listenpreis nettopreis prixunitaire prixht preciounitario',
    ],
    competingHeaderPattern: /price|prezzo|listino|preis|prix|precio/,
  },
  unit: {
    headerKeys: ['unit unita einheit unite unidad', 'um udm uom unitofmeasure unitadimisura mengeneinheit'],
  },
  vat: {
    headerKeys: [
      'vat iva mwst tva ust',
      'vatrate vatpercent tax taxrate aliquota aliquotaiva mwstsatz steuersatz tauxtva',
      'vatcode codiva codiceiva',
    ],
  },
  packSize: {
    headerKeys: [
      'packsize packqty packquantity casesize unitsperpack unitspercase pezziperconfezione pezzipercartone pzconf ' +
        'pzcf pzct vpe colisage',
    ],
  },
};
