import type { NetworkMonitor, NetworkState } from '../../app/src/ports/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
    state: NetworkState = { isOnline: true, isWifi: true };
    private readonly listeners = new Set<(state: NetworkState) => void>();

    setState(changes: Partial<NetworkState>): void {
        this.state = { ...this.state, ...changes };
        this.listeners.forEach((listener) => listener(this.state));
    }

    async getState(): Promise<NetworkState> {
        return this.state;
    }

    subscribe(listener: (state: NetworkState) => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }
}
