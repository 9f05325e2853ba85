export { identity as browserOnly } from 'es-toolkit';
