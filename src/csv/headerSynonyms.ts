/**
 * Every recognized header, by column role, with `|` between synonyms. An earlier synonym is preferred.
 * Case, accents, spaces and punctuation are ignored, so `e-mail` also matches `*EMail`.
 * Address synonyms also match after an address prefix; those that start with `+` match only there.
 */
export const HEADER_SYNONYMS = {
  client: {
    company: `company | company name | organization name | organisation name | organization 1 - name
      | organization | organisation | business name | business | firm | société | entreprise | raison sociale
      | nom de l'entreprise | firma | firmenname | unternehmen | empresa | compañía | razón social`,
    // These two roles hold either a company or a person.
    displayName: 'display name | name | nom | nombre | anzeigename | nom à afficher',
    customerName: `customer name | client name | customer full name | customer display name | customer | client
      | customers | clients | account name | nom du client | kunde | kundenname | cliente | nombre del cliente`,
    contactName: `contact name | contact | contact person | full name | primary contact | nom du contact
      | nom complet | interlocuteur | ansprechpartner | kontakt | kontaktperson | contacto
      | persona de contacto | nombre completo`,
    firstName: 'first name | given name | forename | first | prénom | vorname',
    middleName: 'middle name | additional name | m.i.',
    lastName: `last name | family name | surname | last | nom de famille | nachname | familienname | apellidos
      | apellido`,
    email: `email | email address | email id | primary email | main email | email 1 - value | email 1
      | work email | business email | mail | courriel | adresse e-mail | adresse mail | e-mail-adresse | correo
      | correo electrónico | email 2 - value | email 2 address | email 2 | secondary email | alt. email 1
      | email 3 - value | email 3 address | email 3 | email 4 - value | home email | personal email
      | other email | cc email | emails`,
    phone: `phone | phone number | phone no | telephone | telephone number | tel | tel no | primary phone
      | main phone | phone 1 - value | phone 1 | telefon | telefonnummer | teléfono | numéro de téléphone
      | contact number | mobile | mobile phone | mobile number | mobile no | cell | cell phone | portable
      | téléphone portable | mobil | handy | mobiltelefon | móvil | celular | business phone | work phone
      | office phone | company main phone | billing phone | home phone | phone 2 - value | phone 2
      | phone 3 - value | phone 3 | phone 4 - value | phone 5 - value | business phone 2 | home phone 2
      | alt. phone | other phone | ddi number | toll free | shipping phone | ship-to phone`,
    // One cell holds several labelled numbers.
    phoneList: 'phone numbers',
    fullAddress: 'formatted | full address',
    street: `address | street | street address | address line 1 | address 1 | street 1 | adresse | rue | straße
      | anschrift | straße und hausnummer | dirección | domicilio | calle | address line 2 | address 2
      | street 2 | extended address | apt/suite | complément d'adresse | adresszusatz | address line 3
      | address 3 | street 3 | address line 4 | po box | address po box | bill to | bill to 1 | bill to 2
      | bill to 3 | bill to 4 | bill to 5`,
    houseNumber: 'hausnummer | hausnr.',
    city: 'city | town | town/city | city/town | suburb | ville | ort | stadt | ciudad | localidad | población',
    region: 'state | region | province | county | state/province | province/state | bundesland | provincia',
    postalCode: `postal code | postcode | zip | zip code | postal code/zip code | zip/postal code
      | +code`,
    // Where these headers are used, the code is written before the city.
    leadingPostalCode: 'code postal | cp | plz | postleitzahl | código postal',
    country: 'country | country/region | pays | land | país',
    taxId: `tax id | tax number | vat number | vat no | vat id | vat | tax registration number | gstin
      | gst identification number (gstin) | gst number | abn | ein | n° tva | numéro de tva | siret | ust-idnr.
      | ust-id | steuernummer | nif | cif | nif/cif | rfc`,
    notes: `notes | note | private notes | internal notes | public notes | comments | comment | remarks | memo
      | delivery instructions | remarques | commentaire | commentaires | notizen | bemerkung | bemerkungen
      | notas | observaciones | comentarios`,
  },
  service: {
    serviceName: `name | service name | item name | product name | service | product | item | product key
      | services | products | items | task | title | nom | désignation | libellé | prestation | produit
      | article | bezeichnung | leistung | artikel | artikelname | produkt | nombre | servicio | producto
      | concepto | artículo`,
    // QuickBooks writes these names as `Category:Name`.
    qualifiedName: 'product/service name | product/service | product/service full name',
    description: `sales description | description | details | memo/description | beschreibung | descripción
      | détails | detalle | notes | note | comments | remarques | bemerkung | notas`,
    // The name of a row whose name cell is blank, which Xero allows.
    itemCode: 'item code',
    category: `category | category name | group | section | catégorie | famille | kategorie | gruppe
      | warengruppe | categoría | familia`,
    unit: `unit | usage unit | unit name | unit of measure | uom | u/m | units | per | unité | einheit
      | mengeneinheit | unidad`,
    price: `sales price | sales price/rate | sales unit price | selling price | sale price | sell price
      | unit price | default price | price | rate | price/rate | price per unit | price each | net price
      | price excl. vat | price ex vat | price excl. tax | list price | retail price | hourly rate | fee | charge
      | retail | sell | rrp | msrp | charge out
      | prix de vente | prix de vente ht | prix unitaire ht | prix unitaire | prix ht | pu ht | prix | tarif
      | verkaufspreis | vk-preis | vk | einzelpreis | nettopreis | preis netto | preis | stundensatz
      | precio de venta | precio unitario | precio | pvp | tarifa`,
    // Used as the price only in a file that has no selling price. An amount can also be a quantity or a line total.
    cost: `cost | unit cost | coût | kosten | coste | costo | amount | montant | betrag | importe
      | cost price | purchase cost | purchase price | purchase rate | purchases unit price | prix d'achat | einkaufspreis | precio de compra`,
    currency: 'currency | currency code | devise | währung | moneda | divisa',
  },
};

/** The prefixes that distinguish the addresses of one client, preferred address first. */
export const ADDRESS_PREFIXES = [
  ['billing', 'bill', 'po', 'mailing', 'postal'],
  [''],
  ['address 1'],
  ['business', 'work'],
  ['home'],
  ['address 2'],
  ['address 3'],
  ['shipping', 'ship', 'ship to', 'sa', 'delivery', 'site'],
  ['other'],
];
