export { DocumentScreen as default } from '../../documents/document-screen.tsx';
