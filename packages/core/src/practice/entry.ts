import type { Findable } from '../compose/kit';
import type { AgeBand } from '../generation/wire';
import type { ActivityKind, Lens } from './tags';
import type { UdlNumber } from './udl';

/** What every entry in the library of practice has. Each collection adds its own wording, with `{slots}`. */
export interface Entry extends Findable {
  id: string;
  udl: UdlNumber;
  lenses: readonly Lens[];
  /** Left out when it suits any activity. */
  activities?: readonly ActivityKind[];
  /** Left out when it suits every age. */
  ages?: readonly AgeBand[];
}
