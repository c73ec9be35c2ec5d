export { JoinScreen as default } from '../features/school/JoinScreen';
