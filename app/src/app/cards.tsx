export { CardsScreen as default } from '../rider/payment/cards-screen.tsx';
