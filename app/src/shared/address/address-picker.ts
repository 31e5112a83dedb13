export { AddressPicker } from '../../routes/submission/address/address-picker';
