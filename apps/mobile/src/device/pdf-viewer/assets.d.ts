/** Metro gives a number on a phone and an address on the web. */
declare module '*.ecma' {
  const asset: string;
  export default asset;
}

// These are text or base64 inside the page's own bundle.
declare module '*.worker.min.mjs' {
  const source: string;
  export default source;
}

declare module '*.pfb' {
  const base64: string;
  export default base64;
}

declare module '*/pdf_viewer.css' {
  const source: string;
  export default source;
}

declare module '*/page.css' {
  const source: string;
  export default source;
}
