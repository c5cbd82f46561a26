function recordsIn({ params, body }, answer) {
  const listed = body?.items ?? answer?.items;
  const records = [
    params,
    answer,
    answer?.nextAppointment,
    answer?.payment,
    ...(params?.id ? [] : (listed ?? [])),
  ];
  return [
    ...new Set([...records.map((record) => record?.id), params?.attachmentId].filter(Boolean)),
  ];
}

/** Logs who read or changed which records, by id alone. `outcome` is `{answer}` or `{refusal}`. */
export function audit(logger, route, input, { answer, refusal }) {
  if (route.isImpersonal) return;
  const by = input.patientId ?? answer?.patient?.id ?? route.access;
  logger.info(
    { by, method: route.method, route: route.path, records: recordsIn(input, answer), refusal },
    'Access',
  );
}
