import { useState } from 'react';
import { trendsOf } from '../../utils/measurements';
import { Card, ChipChoice, Text } from '../common';
import { TrendChart } from './TrendChart';

export function OverTime({ result }) {
  const trends = trendsOf(result);
  const [chosenId, setChosenId] = useState();
  const trend = trends.find(({ id }) => id === chosenId) ?? trends[0];
  if (!trend) return null;

  const options = Object.fromEntries(trends.map(({ id, analyte }) => [id, analyte]));
  return (
    <Card>
      <Text kind="strong">{`${trend.analyte} over time${trend.unit ? `, in ${trend.unit}` : ''}`}</Text>
      <TrendChart trend={trend} result={result} />
      {trends.length > 1 && (
        <ChipChoice label="Measurement" options={options} value={trend.id} onChange={setChosenId} />
      )}
    </Card>
  );
}
