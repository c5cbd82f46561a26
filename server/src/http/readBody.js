import { finished } from 'node:stream/promises';
import express from 'express';
import pLimit from 'p-limit';
import { Problem } from './problem.js';

const LARGE_BYTES = 2 ** 20;
const STALL_TIME = 10_000;
const MAX_VALUES = 2_000_000;
const VALUE_STARTS = Buffer.from('{[,');

// 32 MB of "{}," would take twenty times that once parsed.
function refuseTooManyValues(request, response, bytes) {
  let values = 0;
  for (const mark of VALUE_STARTS) {
    for (
      let at = bytes.indexOf(mark);
      at >= 0 && values <= MAX_VALUES;
      at = bytes.indexOf(mark, at + 1)
    )
      values++;
  }
  if (values > MAX_VALUES)
    throw new Problem('too_large', { detail: `The body may have ${MAX_VALUES} values` });
}

// A large body takes many times its size in memory, so a process handles one at a time.
const oneAtATime = pLimit(1);

function queueIfLarge(request, response, next) {
  if (request.get('Content-Length') < LARGE_BYTES && !request.get('Content-Encoding'))
    return next();
  return oneAtATime(() => {
    // An upload that stalls is cut, since it holds up those behind it.
    request
      .setTimeout(STALL_TIME, () => request.destroy())
      .once('end', () => request.setTimeout(0));
    if (!response.closed) next();
    return finished(response).catch(() => {});
  });
}

/** Middleware that reads a route's body as JSON, or as text if it `readsText`, whatever its stated type. */
export function readBody(route, limit) {
  if (!route.body) return [];
  const parser = route.readsText ? express.text : express.json;
  const options = { limit, type: () => true };
  return limit > LARGE_BYTES
    ? [queueIfLarge, parser({ ...options, verify: refuseTooManyValues })]
    : parser(options);
}
