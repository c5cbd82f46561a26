import { Loaded, Notice, Page, Screen } from '../../components/common';
import { Documents, SavedMark } from '../../components/results/Documents';
import { Measurements } from '../../components/results/Measurements';
import { OverTime } from '../../components/results/OverTime';
import { Passage } from '../../components/results/Passage';
import { ResultHeading } from '../../components/results/ResultHeading';
import { ResultSteps } from '../../components/results/ResultSteps';
import { Thumbnails } from '../../components/results/Thumbnails';
import { ValueTable } from '../../components/results/ValueTable';
import { WITHDRAWN_RESULT } from '../../constants/wording';
import { useReadNotificationsOf } from '../../hooks/useNotifications';
import { useMarkRead, useResult } from '../../hooks/useResults';

const TITLES = { lab: 'Lab result', ultrasound: 'Ultrasound' };

function UltrasoundBody({ result }) {
  return (
    <>
      <Thumbnails result={result} />
      <Documents result={result} />
      <Measurements result={result} />
      <OverTime result={result} />
      <Passage label={result.conclusion ? 'Findings' : 'Report'} text={result.reportText} />
    </>
  );
}

function LabBody({ result }) {
  return (
    <>
      <ValueTable items={result.items} />
      <Passage label="Report" text={result.reportText} />
      <Thumbnails result={result} />
      <Documents result={result} />
      <Notice message="Your doctor can tell you what this result means for you." />
    </>
  );
}

function Report({ result, query }) {
  useMarkRead(result);
  useReadNotificationsOf(result);
  const Body = result.kind === 'lab' ? LabBody : UltrasoundBody;

  return (
    <>
      <Page key={result.id} queries={[query]}>
        <ResultHeading result={result} />
        <Passage isKey label="Conclusion" text={result.conclusion} />
        <Body result={result} />
        <SavedMark result={result} />
      </Page>
      <ResultSteps result={result} />
    </>
  );
}

export function OneResultScreen({ route }) {
  const query = useResult(route.params.id);
  return (
    <Screen title={TITLES[query.data?.kind] ?? 'Result'}>
      <Loaded query={query} gone={WITHDRAWN_RESULT}>
        {(result) => <Report result={result} query={query} />}
      </Loaded>
    </Screen>
  );
}
