// Small FHIR R4 resources, written from the standard.

export const coded = (code, display, system = 'http://loinc.org') => ({
  coding: [{ system, code, display }],
});

export const bundleOf = (...resources) => ({
  resourceType: 'Bundle',
  type: 'collection',
  entry: resources.map(({ fullUrl, ...resource }) => ({ fullUrl, resource })),
});

export const observation = (id, fields) => ({
  resourceType: 'Observation',
  id,
  status: 'final',
  code: { text: id },
  valueQuantity: { value: 6.3, unit: 'mmol/L' },
  ...fields,
});

export const linksTo = (...ids) => ids.map((id) => ({ reference: `Observation/${id}` }));

export const report = (fields) => ({
  resourceType: 'DiagnosticReport',
  id: 'report',
  status: 'final',
  category: [coded('LAB', 'Laboratory', 'http://terminology.hl7.org/CodeSystem/v2-0074')],
  code: coded('57698-3', 'Lipid panel'),
  subject: { reference: 'Patient/anna' },
  effectiveDateTime: '2027-01-20T07:40:00+01:00',
  conclusion: 'As expected',
  ...fields,
});
