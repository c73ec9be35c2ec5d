export { stepCards } from './step-cards/form';
