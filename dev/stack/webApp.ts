import path from 'node:path';
import express from 'express';
import { startHttpServer } from './network';
import { DEV_APP_DIRECTORY } from './paths';
import { runExpo } from './processes/expoCli';

const DEFAULT_OUTPUT_DIRECTORY = path.join(DEV_APP_DIRECTORY, 'dist');

/** Bundles the dev entry for a browser. Minifying would cost more time than it saves on loopback. */
export function exportWebApp(outputDirectory = DEFAULT_OUTPUT_DIRECTORY): Promise<void> {
  return runExpo(DEV_APP_DIRECTORY, [
    'export',
    '--platform=web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
}

/** Serves the output of `exportWebApp`. */
export function serveWebApp(outputDirectory = DEFAULT_OUTPUT_DIRECTORY) {
  return startHttpServer(express().use(express.static(outputDirectory)));
}
