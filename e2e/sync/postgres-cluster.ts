import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort, LOOPBACK_HOST } from '../../dev/backend/network';

function readOutput(command, commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(readOutput('id', ['-u', 'postgres'])),
    gid: Number(readOutput('id', ['-g', 'postgres'])),
  };
}

/** Starts a PostgreSQL cluster in a temporary directory, which a test is free to crash. */
export async function startPostgresCluster() {
  const owner = getClusterOwner();
  const binaryDirectory = readOutput('pg_config', ['--bindir']);
  const directory = mkdtempSync(path.join(tmpdir(), 'homestand-postgres-'));
  chownSync(directory, owner.uid, owner.gid);
  const port = await findFreePort();

  const runProgram = (name, programArguments) =>
    promisify(execFile)(
      path.join(binaryDirectory, name),
      ['--pgdata', path.join(directory, 'data'), ...programArguments],
      { ...owner, cwd: directory },
    );

  let isRunning = false;
  const cluster = {
    databaseUrl: `postgres://postgres@${LOOPBACK_HOST}:${port}/homestand`,
    async start() {
      const serverOptions = `-p ${port} -h ${LOOPBACK_HOST} -k ${directory}`;
      await runProgram('pg_ctl', ['start', '--log', 'postgres.log', '--options', serverOptions]);
      isRunning = true;
    },
    /** Aborts every process without a checkpoint, so the next start runs crash recovery. */
    async crash() {
      await runProgram('pg_ctl', ['stop', '--mode', 'immediate']);
      isRunning = false;
    },
    async remove() {
      if (isRunning) await cluster.crash();
      rmSync(directory, { recursive: true });
    },
  };

  await runProgram('initdb', [
    '--username',
    'postgres',
    '--auth',
    'trust',
    '--encoding',
    'UTF8',
    '--no-sync',
  ]);
  await cluster.start();
  return cluster;
}
