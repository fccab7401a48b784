export { buildServerAndHub as default } from '../../../dev/stack/production/productServices';
