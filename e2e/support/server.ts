/** A client for the control routes in server/dev/control.py, and for the API as any member. */
import type { APIRequestContext } from '@playwright/test';

import type { SwipeKind } from '@/store/api/generatedApi';

import type * as specs from './specs';

export interface Row {
  id: string;
}

export interface Account extends Row {
  email: string;
  token: string;
}

export interface Member extends Account {
  firstName: string;
}

export interface Staff {
  email: string;
  cookieName: string;
  token: string;
}

export interface Mail {
  subject: string;
  body: string;
}

export interface Push {
  kind: 'match' | 'message' | 'treat' | 'plan';
  title: string;
  body: string;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export class TestServer {
  constructor(private readonly request: APIRequestContext) {}

  /** Calls a real route, which sends its socket events, mail and pushes. Throws unless it is 2xx. */
  async callApi<Result = unknown>(
    account: Account,
    method: Method,
    path: string,
    data?: object,
  ): Promise<Result> {
    const headers = { Authorization: `Bearer ${account.token}` };
    const response = await this.request.fetch(path, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return JSON.parse((await response.text()) || 'null');
  }

  resetState(): Promise<void> {
    return this.post('reset', {});
  }

  setTime(time: Date): Promise<void> {
    return this.post('clock', { time });
  }

  /** Seeds what `npm run dev` seeds, and returns its test logins. */
  seedDemoData(): Promise<Record<'tom' | 'amara' | 'isla' | 'elodie', Member>> {
    return this.post('demo-data', {});
  }

  createAccount(spec: specs.AccountSpec = {}): Promise<Account> {
    return this.post('accounts', spec);
  }

  createMember(spec: specs.MemberSpec = {}): Promise<Member> {
    return this.post('members', spec);
  }

  createSwipe(from: Row, to: Row, kind: SwipeKind, spec: specs.Backdated = {}): Promise<void> {
    return this.post('swipes', { fromId: from.id, toId: to.id, kind, ...spec });
  }

  createMatch(first: Row, second: Row, spec: specs.MatchSpec = {}): Promise<Row> {
    return this.post('matches', { memberIds: [first.id, second.id], ...spec });
  }

  createMessage(
    match: Row,
    sender: Row,
    body: string,
    spec: specs.MessageSpec = {},
  ): Promise<void> {
    return this.post('messages', { matchId: match.id, senderId: sender.id, body, ...spec });
  }

  createPlan(match: Row, proposer: Row, spec: specs.PlanSpec = {}): Promise<Row> {
    return this.post('plans', { matchId: match.id, proposerId: proposer.id, ...spec });
  }

  setAllowance(member: Row, spec: specs.AllowanceSpec): Promise<void> {
    return this.post('allowances', { memberId: member.id, ...spec });
  }

  createEntitlement(member: Row, spec: specs.EntitlementSpec = {}): Promise<void> {
    return this.post('entitlements', { memberId: member.id, ...spec });
  }

  createCode(spec: specs.CodeSpec): Promise<void> {
    return this.post('codes', spec);
  }

  /** Records that `member` joined with `code`, and has not claimed it. */
  createRedemption(member: Row, code: string): Promise<void> {
    return this.post('redemptions', { memberId: member.id, code });
  }

  createReport(reporter: Row, target: Row, spec: specs.ReportSpec = {}): Promise<Row> {
    return this.post('reports', { reporterId: reporter.id, targetId: target.id, ...spec });
  }

  createStaff(email = 'staff@example.com'): Promise<Staff> {
    return this.post('staff', { email });
  }

  /** Returns the mail that the server has sent to `recipient`, oldest first. */
  getMails(recipient: string): Promise<Mail[]> {
    return this.get(`mails?recipient=${encodeURIComponent(recipient)}`);
  }

  /** Returns the code in the latest mail. Call it once the page asks for the code. */
  async getEmailCode(recipient: string): Promise<string> {
    const mails = await this.getMails(recipient);
    const code = mails.at(-1)?.body.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error(`The latest mail to recipient=${recipient} has no six-digit code`);
    }
    return code;
  }

  getPushes(member: Row): Promise<Push[]> {
    return this.get(`pushes/${member.id}`);
  }

  private async get<Result>(route: string): Promise<Result> {
    const response = await this.request.get(`/dev/${route}`, { failOnStatusCode: true });
    return response.json();
  }

  private async post<Result>(route: string, data: object): Promise<Result> {
    const response = await this.request.post(`/dev/${route}`, { data, failOnStatusCode: true });
    return response.json();
  }
}
