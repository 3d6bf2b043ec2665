// Our own UUIDs, to be replaced by those of the real sensor. See docs/protocol.md.
export const CHEW_SERVICE = '7c3e0001-5b1d-4f6a-9c28-e4a7d0b36f51';
export const PACKET_CHARACTERISTIC = '7c3e0002-5b1d-4f6a-9c28-e4a7d0b36f51';
export const COMMAND_CHARACTERISTIC = '7c3e0003-5b1d-4f6a-9c28-e4a7d0b36f51';

// The Bluetooth standard's Device Information service.
export const DEVICE_INFO_SERVICE = '0000180a-0000-1000-8000-00805f9b34fb';
export const FIRMWARE_CHARACTERISTIC = '00002a26-0000-1000-8000-00805f9b34fb';
