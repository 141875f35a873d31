import type { RequestBody, RequestMessage } from '../behavior';

/** The fields of the system message's `user_data` block that the fake uses. */
export interface UserData {
  today: string;
  attachedGoalId: string | null;
  goals: {
    id: string;
    title: string;
    reason: string | null;
    taskCount: number;
    openTaskCount: number;
    nextTask: { id: string; title: string } | null;
  }[];
  tasks: { id: string; title: string; dueDate: string | null; postponeCount: number }[];
  memory: string[];
  driftToRaise: { goalId: string; title: string; reason: string; daysSinceProgress: number }[];
}

export interface Prompt {
  systemText: string;
  /** What the user typed last, without attachments or artifacts. */
  userText: string;
  personaName: string;
  userData: UserData;
  /** The attachments of the last user message. `text` is null for an image or scan. */
  attachments: { fileName: string; text: string | null }[];
  revisedArtifact: { title: string; content: string } | null;
  isThinking: boolean;
  canPropose: boolean;
}

const EMPTY_USER_DATA: UserData = {
  today: '1970-01-01',
  attachedGoalId: null,
  goals: [],
  tasks: [],
  memory: [],
  driftToRaise: [],
};

const ATTACHMENT_PATTERN = /^Attached file, as JSON.*\n(.*)$/;
const REVISION_PATTERN = /^Write .*? (".*")\. .*\n<artifact_\S+>\n([^]*)\n<\/artifact_\S+>$/;
const REFERENCE_PATTERN = /^For reference, .*\n<artifact_/;

export function parsePrompt(body: RequestBody): Prompt {
  const messages = body.messages ?? (body.input as RequestMessage[]);
  const systemText = getParts(messages.find(({ role }) => role === 'system'))[0]?.text ?? '';
  const userDataJson = /<user_data>(.*)<\/user_data>/.exec(systemText)?.[1] ?? '{}';
  const prompt: Prompt = {
    systemText,
    userText: '',
    personaName: /^Persona: (.+)$/m.exec(systemText)?.[1] ?? 'Companion',
    userData: { ...EMPTY_USER_DATA, ...(JSON.parse(userDataJson) as Partial<UserData>) },
    attachments: [],
    revisedArtifact: null,
    isThinking: body.reasoning_effort !== undefined,
    canPropose: body.tools?.some((tool) => tool.type === 'function') ?? false,
  };
  for (const { text } of getParts(messages.findLast(({ role }) => role === 'user'))) {
    const [, attachmentJson] = ATTACHMENT_PATTERN.exec(text ?? '') ?? [];
    const [, titleJson, content = ''] = REVISION_PATTERN.exec(text ?? '') ?? [];
    if (text === undefined) prompt.attachments.push({ fileName: 'the picture', text: null });
    else if (attachmentJson)
      prompt.attachments.push(JSON.parse(attachmentJson) as Prompt['attachments'][0]);
    else if (titleJson)
      prompt.revisedArtifact = { title: JSON.parse(titleJson) as string, content };
    else if (!REFERENCE_PATTERN.test(text)) prompt.userText += text;
  }
  return prompt;
}

function getParts(message: RequestMessage | undefined): { text?: string }[] {
  const content = message?.content ?? [];
  return typeof content === 'string' ? [{ text: content }] : content;
}
