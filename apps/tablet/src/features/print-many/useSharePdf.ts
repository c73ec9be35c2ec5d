import { useStore } from '../../data/hooks';
import { exportPdf, type PrintJob } from '../../platform/pdf';
import { deviceRegion } from '../../platform/region';

/** Exports on this country's paper, with no pupil's name in the name of the file. */
export function useSharePdf(): (jobs: readonly PrintJob[]) => Promise<void> {
  const { pupilNames } = useStore();
  return async (jobs) => {
    const { strip } = await pupilNames.guard();
    await exportPdf(...jobs.map((job) => ({ ...job, region: deviceRegion(), fileTitle: strip(job.doc.title) })));
  };
}
