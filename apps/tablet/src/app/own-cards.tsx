export { OwnCardsScreen as default } from '../features/own-cards/OwnCardsScreen';
