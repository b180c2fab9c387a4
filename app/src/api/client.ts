import axios, { type AxiosRequestConfig } from 'axios';

import { BackupError } from '../domain/backup/backupError';
import type { AppDependencies } from '../ports/AppDependencies';
import { parseResponse, throwUnreachableError } from './responses';

export type ApiPorts = Pick<AppDependencies, 'config' | 'httpAdapter' | 'tokenStore'>;

interface ApiRequest extends Pick<AxiosRequestConfig, 'data' | 'signal' | 'timeout'> {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
    path: string;
    headers?: Record<string, string>;
}

const DEFAULT_TIMEOUT_MS = 30_000;

export function buildUrl({ config }: Pick<ApiPorts, 'config'>, path: string): string {
    if (config.apiUrl === null) {
        throw new BackupError('invalidRequest', 'config.apiUrl is null');
    }
    return axios.getUri({ baseURL: config.apiUrl, url: path });
}

export async function requireToken({ tokenStore }: ApiPorts): Promise<string> {
    const token = await tokenStore.readToken();
    if (token === null) {
        throw new BackupError('signInRequired', 'The token store is empty');
    }
    return token;
}

export function buildAuthorizationHeader(token: string): Record<string, string> {
    return { Authorization: `Bearer ${token}` };
}

/** @throws BackupError on a status outside 2xx, or without a complete response. */
export async function sendRequest<Body = void>(ports: ApiPorts, { path, ...request }: ApiRequest): Promise<Body> {
    const { status, headers, data } = await axios
        .request<string>({
            url: buildUrl(ports, path),
            adapter: ports.httpAdapter,
            timeout: DEFAULT_TIMEOUT_MS,
            responseType: 'text',
            validateStatus: null,
            ...request,
        })
        .catch(throwUnreachableError);
    return parseResponse<Body>({ status, headers, body: data });
}

export async function sendAuthorizedRequest<Body = void>(ports: ApiPorts, request: ApiRequest): Promise<Body> {
    const headers = { ...request.headers, ...buildAuthorizationHeader(await requireToken(ports)) };
    return sendRequest<Body>(ports, { ...request, headers });
}
