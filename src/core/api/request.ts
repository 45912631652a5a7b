import axios, { type AxiosRequestConfig } from "axios";
import * as v from "valibot";

import { RefusalSchema } from "../../models/Api";
import { SECOND } from "../../models/TimeControl";
import { ApiFailure } from "./ApiFailure";

const TIMEOUT_MS = 10 * SECOND;

export interface Connection {
  baseUrl: string;
  token?: string;
  isOnline(): Promise<boolean>;
}

/** The reply as `schema` reads it. Anything else rejects with an `ApiFailure`. */
export async function request<Reply>(
  { baseUrl, token, isOnline }: Connection,
  call: AxiosRequestConfig,
  schema: v.GenericSchema<unknown, Reply>,
): Promise<Reply> {
  if (!(await isOnline())) throw new ApiFailure("unreachable");
  if (!baseUrl) throw new ApiFailure("noServer");
  const { status, data } = await axios
    .request<unknown>({
      ...call,
      baseURL: baseUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => {
      throw new ApiFailure("unreachable");
    });

  if (status === 401) {
    throw new ApiFailure(token ? "signedOut" : "wrongCredentials");
  }
  const reply = v.safeParse(schema, data);
  if (status < 300 && reply.success) return reply.output;
  // A 404 from a proxy or a Wi-Fi sign-in page says nothing about a player or a code.
  throw new ApiFailure(v.is(RefusalSchema, data) ? data.error : "unreachable");
}
