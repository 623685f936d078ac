// The package's main entry brings every symbology and three renderers; labels need this one.
declare module "jsbarcode/bin/barcodes/CODE128/index.js" {
  export class CODE128 {
    constructor(text: string, options: object);
    /** `data` has a 1 for each black module and a 0 for each white one. */
    encode(): { data: string };
  }
}
