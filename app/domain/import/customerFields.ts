import type { CustomerInput } from '../customer';
import type { FieldDefinitions } from './columns';

export type CustomerField = keyof CustomerInput | 'lat' | 'lon';

export const CUSTOMER_FIELDS: FieldDefinitions<CustomerField> = {
  businessName: {
    isRequired: true,
    headerKeys: [
      'businessname companyname company business ragionesociale ragsoc ragsociale denominazione azienda ditta firma ' +
        'firmenname raisonsociale societe empresa',
      'customername customer client cliente nomecliente kunde',
      'name nome nom nombre',
    ],
  },
  contactName: { headerKeys: ['contactname contactperson referente ansprechpartner', 'contact contatto contacto'] },
  address: { headerKeys: ['address indirizzo adresse direccion', 'street streetaddress address1 via strasse'] },
  postalCode: { headerKeys: ['postalcode postcode zip zipcode cap codicepostale plz postleitzahl codepostal cp'] },
  city: { headerKeys: ['city town citta comune stadt ort ville ciudad', 'localita'] },
  phone: {
    headerKeys: ['phone phonenumber telephone tel telefono telefon', 'mobile mobilephone cellulare cell'],
  },
  email: { headerKeys: ['email emailaddress mail indirizzoemail postaelettronica'] },
  vatNumber: { headerKeys: ['vatnumber vatno vatid partitaiva piva ustidnr ustid numerotva', 'vat taxid nif cif'] },
  notes: { headerKeys: ['notes note notizen notas', 'comments remarks annotazioni bemerkungen'] },
  lat: { headerKeys: ['lat latitude latitudine breitengrad latitud'] },
  lon: { headerKeys: ['lon lng long longitude longitudine langengrad longitud'] },
};
