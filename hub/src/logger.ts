import { pino, type BaseLogger, type LevelWithSilent } from 'pino';

export type Logger = Pick<BaseLogger, 'debug' | 'info' | 'warn' | 'error'>;

export function createLogger(level: LevelWithSilent = 'info'): Logger {
  return pino({ level, base: null }, process.stdout);
}
