import { IN_DISTRESS } from './distress';
import { IN_LEARNING } from './learning';
import { WITH_OTHERS } from './with-others';

export const PATTERNS = [...IN_DISTRESS, ...IN_LEARNING, ...WITH_OTHERS];
