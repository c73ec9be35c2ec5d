export { stepCards } from './step-cards/form';
export { strengthsInterests } from './strengths-interests/form';
export { lessonCompanion } from './lesson-companion/form';
export { biasScanner } from './bias-scanner/form';
