import { CHANGE_ERRORS } from '../booking/shapes.js';
import { listOf } from '../http/answers.js';
import { idInPath, instant, optional } from '../http/fields.js';
import { pageQuery } from '../http/paging.js';
import { withOpenPatientLocked } from '../profile/withPatientLocked.js';
import { cityAndType, withFilters } from '../slots/filters.js';
import { watchShape } from './shapes.js';
import { createWatch, listWatches, stopWatch } from './watches.js';

export const watchRoutes = [
  {
    method: 'post',
    path: '/slot-watches',
    access: 'patient',
    summary: 'Ask to be told when a matching slot opens',
    body: withFilters({ ...cityAndType, before: optional(instant) }),
    answer: watchShape,
    errors: ['too_many_watches', 'different_type', ...CHANGE_ERRORS],
    handle: ({ patientId, body }, context) =>
      withOpenPatientLocked(context, patientId, (work) => createWatch(work, body)),
  },
  {
    method: 'get',
    path: '/slot-watches',
    access: 'patient',
    summary: "List the patient's watches",
    answer: listOf(watchShape),
    query: pageQuery,
    handle: ({ patientId, query }, { database, clock }) =>
      listWatches({ database, now: clock.now() }, { patientId }, query),
  },
  {
    method: 'delete',
    path: '/slot-watches/:id',
    access: 'patient',
    summary: 'Stop a watch',
    params: idInPath,
    errors: ['not_found'],
    answer: watchShape,
    handle: ({ patientId, params: { id } }, { database, clock }) =>
      stopWatch({ database, now: clock.now() }, { id, patientId }),
  },
];
