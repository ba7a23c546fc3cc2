/** What a file's columns can be matched to, with the words that the app shows for each. */
export const PRODUCT_IMPORT_FIELDS = {
  name: 'Name',
  price: 'Price',
  sku: 'SKU',
  stock: 'Stock',
  barcode: 'Barcode',
  category: 'Category',
  cost: 'Cost',
  threshold: 'Low-stock level',
  option1: 'Option 1',
  option2: 'Option 2',
  option3: 'Option 3',
  description: 'Description',
} as const;

export const CUSTOMER_IMPORT_FIELDS = {
  name: 'Name, or first name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'Email',
  acceptsOffers: 'Accepts offers',
  textsStopped: 'Has stopped texts',
} as const;

export const PRODUCT_TEMPLATE = `sku,name,option1,option2,option3,price,stock,threshold
MUG-01,Stoneware mug,,,,14,24,5
TEE-S-RED,Cotton tee,S,Red,,22,10,3
TEE-M-RED,Cotton tee,M,Red,,22,12,3
`;

export const CUSTOMER_TEMPLATE = `name,phone,email,accepts offers
Ana Silva,+1 312 555 0142,ana@example.com,yes
`;
