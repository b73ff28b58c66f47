export { basePlaywrightConfig as default } from '../support/browser/playwrightConfig';
