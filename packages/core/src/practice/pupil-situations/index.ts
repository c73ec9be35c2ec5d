import { ADJUSTMENT_SITUATIONS } from './adjustments';
import { APPROACH_SITUATIONS } from './approaches';
import { ASKING_SITUATIONS } from './asking';
import { BELONGING_SITUATIONS } from './belonging';
import { CHECKING_SITUATIONS } from './checking';
import { CHECKING_HINT_SITUATIONS } from './checking-hints';
import { CHECKING_KIND_SITUATIONS } from './checking-kinds';
import { CHECKING_METHOD_SITUATIONS } from './checking-methods';
import { CHECKING_STAGE_SITUATIONS } from './checking-stages';
import { FALLING_OUT_SITUATIONS } from './falling-out';
import { FINDING_A_PLACE_SITUATIONS } from './finding-a-place';
import { FRIENDSHIP_MIX_UP_SITUATIONS } from './friendship-mix-ups';
import { FRIENDSHIP_STRAIN_SITUATIONS } from './friendship-strains';
import { HOLDING_BACK_SITUATIONS } from './holding-back';
import { INSTRUCTIONS_SITUATIONS } from './instructions';
import { JOINING_IN_SITUATIONS } from './joining-in';
import { KIND_OF_TASK_SITUATIONS } from './kinds-of-task';
import { MEANING_SITUATIONS } from './meaning';
import { MENDING_SITUATIONS } from './mending';
import { MISSING_DETAIL_SITUATIONS } from './missing-details';
import { PRIVATE_MATTER_SITUATIONS } from './private-matters';
import { REMARK_SITUATIONS } from './remarks';
import { REPAIR_SITUATIONS } from './repairs';
import { REQUEST_SITUATIONS } from './requests';
import type { HelpTopic, Situation } from './situation';
import { TASK_WORDING_SITUATIONS } from './task-wording';
import { UNDERTONE_SITUATIONS } from './undertones';
import { URGENT_SITUATIONS } from './urgent';
import { WAYS_IN_SITUATIONS } from './ways-in';

export const SITUATIONS = [
  INSTRUCTIONS_SITUATIONS,
  ASKING_SITUATIONS,
  JOINING_IN_SITUATIONS,
  FALLING_OUT_SITUATIONS,
  MEANING_SITUATIONS,
  CHECKING_SITUATIONS,
  ADJUSTMENT_SITUATIONS,
  BELONGING_SITUATIONS,
  REPAIR_SITUATIONS,
  CHECKING_KIND_SITUATIONS,
  TASK_WORDING_SITUATIONS,
  WAYS_IN_SITUATIONS,
  MENDING_SITUATIONS,
  REMARK_SITUATIONS,
  CHECKING_HINT_SITUATIONS,
  REQUEST_SITUATIONS,
  KIND_OF_TASK_SITUATIONS,
  APPROACH_SITUATIONS,
  FINDING_A_PLACE_SITUATIONS,
  FRIENDSHIP_STRAIN_SITUATIONS,
  UNDERTONE_SITUATIONS,
  CHECKING_METHOD_SITUATIONS,
  MISSING_DETAIL_SITUATIONS,
  PRIVATE_MATTER_SITUATIONS,
  HOLDING_BACK_SITUATIONS,
  FRIENDSHIP_MIX_UP_SITUATIONS,
  CHECKING_STAGE_SITUATIONS,
  URGENT_SITUATIONS,
].flat();

export const isUrgent = (situation: Situation): boolean => URGENT_SITUATIONS.includes(situation);

export const generalSituation = (topic: HelpTopic): Situation =>
  SITUATIONS.find((situation) => situation.general && situation.topic === topic)!;

export const situationById = (id: string): Situation => SITUATIONS.find((situation) => situation.id === id)!;

/** What the sorter and the families call it. */
export const labelOf = ({ id }: Situation): string => id.replace('situation-', '');
