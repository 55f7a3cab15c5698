export { formatPhone } from '../../text/format-phone.ts';
