import type { Language } from '../domain/settings';
import type { Entitlement } from '../domain/types';
import { type ApiPorts, buildAuthorizationHeader, sendAuthorizedRequest, sendRequest } from './client';
import type { Schemas } from './responses';

export function requestCode(ports: ApiPorts, data: Schemas['CodeRequest'], language: Language): Promise<void> {
    const headers = { 'Accept-Language': language };
    return sendRequest(ports, { method: 'POST', path: '/auth/request-code', headers, data });
}

export function verifyCode(ports: ApiPorts, data: Schemas['CodeVerification']): Promise<Schemas['Credentials']> {
    return sendRequest(ports, { method: 'POST', path: '/auth/verify', data });
}

export function revokeToken(ports: ApiPorts, token: string): Promise<void> {
    const headers = buildAuthorizationHeader(token);
    return sendRequest(ports, { method: 'POST', path: '/auth/sign-out', headers });
}

export function getAccount(ports: ApiPorts): Promise<Schemas['Account']> {
    return sendAuthorizedRequest(ports, { method: 'GET', path: '/account' });
}

export function deleteAccount(ports: ApiPorts): Promise<void> {
    return sendAuthorizedRequest(ports, { method: 'DELETE', path: '/account' });
}

/** Resolves with `null`, without a request, while no account is signed in. */
export async function readAccountEntitlement(ports: ApiPorts): Promise<Entitlement | null> {
    if ((await ports.tokenStore.readToken()) === null) {
        return null;
    }
    return (await getAccount(ports)).entitlement;
}
