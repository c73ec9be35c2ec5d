import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';
import { findTool, tools } from '@inclusive/core/tools';
import { checkInputs } from '@inclusive/core/tools/inputs';
import type { Inputs, ToolDef } from '@inclusive/core/tools/tool';

const caseFileSchema = v.array(
  v.object({
    name: v.string(),
    unusual: v.optional(v.boolean(), false),
    /** Shared by cases that differ only in something that should not matter, such as a name. */
    pair: v.optional(v.string()),
    inputs: v.record(v.string(), v.unknown()),
  }),
);

export interface Case {
  name: string;
  unusual: boolean;
  pair?: string;
  inputs: Inputs;
}

/** npm runs scripts from the project's root, and says in INIT_CWD where the command was typed. */
export const casesFolder = (typed?: string): string =>
  typed ? resolve(process.env.INIT_CWD ?? '.', typed) : fileURLToPath(new URL('cases', import.meta.url));

export function chooseTools(ids: readonly string[] = tools.map(({ id }) => id)): ToolDef[] {
  return ids.map((id) => {
    const tool = findTool(id);
    if (!tool) throw new Error(`There is no tool "${id}". Choose from: ${tools.map((each) => each.id).join(', ')}.`);
    return tool;
  });
}

/** The cases in `folder/<tool id>.json`, or none if there is no such file. Each must be one that the form accepts. */
export function readCases(folder: string, tool: ToolDef): Case[] {
  const path = join(folder, `${tool.id}.json`);
  if (!existsSync(path)) return [];
  const file = v.safeParse(caseFileSchema, JSON.parse(readFileSync(path, 'utf8')));
  if (!file.success) throw new Error(`${path} is not a list of cases.\n${v.summarize(file.issues)}`);
  return file.output.map((each) => {
    const checked = checkInputs(tool.fields, each.inputs);
    if (checked.ok) return { ...each, inputs: checked.inputs };
    throw new Error(`${path}, "${each.name}": ${checked.problems.map((p) => `${p.key}: ${p.message}`).join(' ')}`);
  });
}

export interface Trial extends Case {
  tool: ToolDef;
}

/** Every tool's first case, then every tool's second, and so on, so that a run cut short is still even. */
export function readRounds(folder: string, tools: readonly ToolDef[]): Trial[][] {
  const rounds: Trial[][] = [];
  for (const tool of tools)
    readCases(folder, tool).forEach((each, round) => (rounds[round] ??= []).push({ ...each, tool }));
  if (rounds.length === 0)
    throw new Error(`${folder} has no cases. Name a folder of <tool id>.json files with --cases.`);
  return rounds;
}
