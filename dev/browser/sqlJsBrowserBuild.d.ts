// The browser build is imported by path: for a phone, Metro would resolve 'sql.js' to the build that needs node:fs.
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}

declare module 'sql.js/dist/sql-wasm-browser.wasm' {
  const assetModule: number | string;
  export default assetModule;
}
