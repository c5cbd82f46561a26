import { createProcessorStandIn } from '@arnika/dev/processorStandIn';
import { DAY, MINUTE } from '@arnika/rules/time';
import { openDatabase } from '@arnika/server/database';
import express from 'express';
import { createBackOffice } from '../support/backOffice.js';
import {
  listenOnLoopback,
  startProductionServer,
  startSurroundings,
} from '../support/productionServer.js';

// Few slots for many patients, each hour offered under two types, so that most requests compete.
async function publishSlots(clinic) {
  const town = await clinic.addTown();
  const types = [town.type, await clinic.addType({ mode: 'telephone' })];
  const doctors = [town.doctor, await clinic.addDoctor()];
  const start = Date.now() + 3 * DAY;

  const slotOf = (turn, doctor, type) =>
    town.slotAt(start + (turn % 10) * DAY + Math.floor(turn / 10) * 15 * MINUTE, {
      doctorId: doctor.id,
      consultationTypeId: type.id,
      priceMinor: 15000 + (turn % 3) * 5000,
    });
  const turns = [...Array(80).keys()];
  return clinic.publishAll(
    'slots',
    turns.flatMap((turn) =>
      doctors.flatMap((doctor) => types.map((type) => slotOf(turn, doctor, type))),
    ),
  );
}

/** Two production servers on one database, with a clinic, its patients and its outsiders. */
export async function createWorld() {
  const around = await startSurroundings();
  const processor = createProcessorStandIn();
  const processorListener = await listenOnLoopback(
    express().post('/:name', express.json(), async ({ params, body }, response) =>
      response.json({ answer: await processor[params.name](body) }),
    ),
  );
  const env = {
    ...around.env,
    PAYMENT_MODULE: 'test/stress/remoteProcessor.js',
    PROCESSOR_URL: `http://127.0.0.1:${processorListener.address().port}`,
    PGAPPNAME: 'stressed',
    RATE_LIMIT_PER_MINUTE: '100000',
  };

  const servers = await Promise.all([env, env].map((each) => startProductionServer(each)));
  const clinic = createBackOffice({ ...around, url: servers[0].url });
  const database = await openDatabase(env.DATABASE_URL);

  return {
    ...around,
    processor,
    servers,
    clinic,
    database,
    slots: await publishSlots(clinic),
    patients: await clinic.addPatients(12),
    acknowledged: new Set(),
    feed: [],
    statuses: {},

    async restartSecondServer(signal) {
      await servers[1].stop(signal);
      servers[1] = await startProductionServer(env);
    },

    async stop() {
      await Promise.all([database.close(), ...servers.map((server) => server.stop('SIGKILL'))]);
      processorListener.close().closeAllConnections();
      await around.stop();
    },
  };
}
