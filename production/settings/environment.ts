import { existsSync } from 'node:fs';
import type { z } from 'zod';
import { OperatorError } from '../command.ts';

export type Environment = Partial<Record<string, string>>;

/** The process's variables, filled in from a `.env` file where there is one. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** A variable left blank, as in `.env.example`, is not set. */
export function withoutBlanks(environment: Environment): Environment {
  const trimmed = Object.entries(environment).map(
    ([name, value]) => [name, value?.trim()] as const,
  );
  return Object.fromEntries(trimmed.filter(([, value]) => value));
}

/** Setting any of a group's required variables turns it on, so that half a group is an error. */
export function isTurnedOn(group: z.ZodObject, environment: Environment): boolean {
  return Object.entries<z.ZodType>(group.shape).some(
    ([name, variable]) => name in environment && !variable.safeParse(undefined).success,
  );
}

export function problemsWith(group: z.ZodObject, environment: Environment): string[] {
  return (group.safeParse(environment).error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in environment ? message : 'is missing'}`;
  });
}

export function refuseProblems(problems: string[]): void {
  if (problems.length === 0) return;
  const list = [...new Set(problems)].map((problem) => `\n  - ${problem}`).join('');
  throw new OperatorError(`Put these settings right (.env.example explains each):${list}`);
}
