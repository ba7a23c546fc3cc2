import type { Format } from '../format';

const names = (...lists: string[]) => lists.flatMap((list) => list.split(', '));

/** Any other file. These names only prefill the matching; they include WooCommerce's translations. */
export const other: Format = {
  name: null,
  signature: [],
  repairs: true,
  blankStockIsUntracked: true,
  columns: {
    sku: names(
      'sku, variant sku, product sku, item sku, item code, product code, stock code, code, item number, item no, item #',
      'part number, article number, reference, ref, plu, ugs, référence, artikelnummer, art nr, código, referencia',
      'codice, cod, артикул, код, מק"ט, 商品コード',
    ),
    name: names(
      'name, product name, item name, title, product title, product, item, nom, désignation, produit, artikelname',
      'bezeichnung, artikel, produkt, nombre, producto, nome, naam, nazwa, имя, название, наименование, товар, שם, 商品名',
      'item description, description',
    ),
    price: names(
      'price, regular price, retail price, selling price, sell price, sales price, unit price, variant price, retail',
      'sale price, list price, rrp, mrp, prix, tarif régulier, prix de vente, prix ttc, preis, regulärer preis',
      'verkaufspreis, precio, precio normal, preço, prezzo, prezzo di listino, prijs, reguliere prijs, cena',
      'цена, базовая цена, מחיר רגיל, מחיר, 価格',
    ),
    stock: names(
      'stock, quantity, qty, stock quantity, stock qty, stock level, quantity on hand, qty on hand, on hand, in stock',
      'inventory, inventory quantity, count, quantité, bestand, lagerbestand, menge, inventario, cantidad, existencias',
      'estoque, magazzino, voorraad, запасы, остаток, количество, מלאי, 在庫',
    ),
    barcode: names('barcode, upc, ean, ean13, gtin, isbn, upc code, code barres, código de barras, штрихкод, ברקוד'),
    category: names(
      'category, categories, product category, department, product type, group, catégorie, catégories, kategorie',
      'kategorien, categoría, categorías, categorie, категория, категории, קטגוריות',
    ),
    cost: names(
      "cost, cost price, unit cost, purchase price, purchase cost, supply price, coût, prix d'achat, einkaufspreis",
      'costo, coste, себестоимость',
    ),
    threshold: names(
      'threshold, low stock, low stock threshold, low stock level, low stock amount, reorder point, reorder level',
      'min stock, minimum stock, seuil, mindestbestand',
    ),
    option1: names('option1, option1 value, option, variant, variation, size, taille, größe, talla, размер'),
    option2: names('option2, option2 value, color, colour, couleur, farbe, цвет'),
    option3: names('option3, option3 value, material'),
    description: names(
      'description, product description, long description, short description, details, beschreibung, descripción',
      'descrição, descrizione, beschrijving, описание, короткое описание, תיאור, תיאור קצר',
    ),
  },
};
