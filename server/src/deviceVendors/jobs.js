import { revokeVendorTokens } from './revokeLinks.js';

export default [{ name: 'revokeVendorTokens', run: revokeVendorTokens }];
