import { MARKETS_BY_ADDRESS } from '../constants/contracts';
import type { AddressFields } from '../type/watchlist';

export function shortenAddress(address: string): string {
  return `${address.slice(0, 6)}…${address.slice(-4)}`;
}

export function getAddressName({ address, label }: AddressFields): string {
  return label ?? shortenAddress(address);
}

export function getMarketName(cTokenAddress: string): string {
  return MARKETS_BY_ADDRESS.get(cTokenAddress)?.name ?? shortenAddress(cTokenAddress);
}

export function joinMarketNames(markets: { cTokenAddress: string }[]): string {
  return markets.map((market) => getMarketName(market.cTokenAddress)).join(', ');
}
