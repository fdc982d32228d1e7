"""A loopback proxy whose connections a test can cut, without touching the service behind it."""

import socket
from contextlib import suppress
from threading import Thread


class TcpProxy:
    def __init__(self, connect_upstream):
        self.connect_upstream = connect_upstream
        self.is_cut = False
        self.sockets = []
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.port = self.listener.getsockname()[1]
        Thread(target=self._accept_clients, daemon=True).start()

    def cut_connections(self):
        """Drop the open connections, and each new one until `restore_connections`."""
        self.is_cut = True
        while self.sockets:
            _close_socket(self.sockets.pop())

    def restore_connections(self):
        self.is_cut = False

    def close(self):
        self.cut_connections()
        _close_socket(self.listener)

    def _accept_clients(self):
        with suppress(OSError):
            while True:
                client, _ = self.listener.accept()
                if self.is_cut:
                    client.close()
                    continue
                upstream = self.connect_upstream()
                self.sockets += [client, upstream]
                Thread(target=_copy_bytes, args=(client, upstream), daemon=True).start()
                Thread(target=_copy_bytes, args=(upstream, client), daemon=True).start()


def _copy_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    _close_socket(destination)


def _close_socket(open_socket):
    with suppress(OSError):
        open_socket.shutdown(socket.SHUT_RDWR)
    open_socket.close()
