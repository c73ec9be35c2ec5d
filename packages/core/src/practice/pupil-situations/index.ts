import { ADJUSTMENT_SITUATIONS } from './adjustments';
import { ASKING_SITUATIONS } from './asking';
import { BELONGING_SITUATIONS } from './belonging';
import { CHECKING_SITUATIONS } from './checking';
import { CHECKING_HINT_SITUATIONS } from './checking-hints';
import { CHECKING_KIND_SITUATIONS } from './checking-kinds';
import { FALLING_OUT_SITUATIONS } from './falling-out';
import { INSTRUCTIONS_SITUATIONS } from './instructions';
import { JOINING_IN_SITUATIONS } from './joining-in';
import { MEANING_SITUATIONS } from './meaning';
import { MENDING_SITUATIONS } from './mending';
import { REMARK_SITUATIONS } from './remarks';
import { REPAIR_SITUATIONS } from './repairs';
import { REQUEST_SITUATIONS } from './requests';
import type { HelpTopic, Situation } from './situation';
import { TASK_WORDING_SITUATIONS } from './task-wording';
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
  URGENT_SITUATIONS,
].flat();

export const isUrgent = (situation: Situation): boolean => URGENT_SITUATIONS.includes(situation);

export const generalSituation = (topic: HelpTopic): Situation =>
  SITUATIONS.find((situation) => situation.general && situation.topic === topic)!;

export const situationById = (id: string): Situation => SITUATIONS.find((situation) => situation.id === id)!;
