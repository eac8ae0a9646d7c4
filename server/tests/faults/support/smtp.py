import socketserver
import threading
from email import message_from_bytes

from tests.faults.support.processes import HOST, find_free_port


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        mailbox = self.server.mailbox
        mailbox.connection_count += 1
        mailbox.is_responding.wait()
        self.wfile.write(b"220 Ready\r\n")
        for command in self.rfile:
            if command.upper().startswith(b"DATA"):
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                mailbox.recipients.append(message_from_bytes(content)["To"])
            self.wfile.write(b"221 Bye\r\n" if command.upper() == b"QUIT\r\n" else b"250 OK\r\n")


class SmtpServer(socketserver.ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True


class Mailbox:
    """An SMTP server that records each mail's recipient, and that can stop or stall."""

    def __init__(self):
        self.port = find_free_port()
        self.recipients = []
        self.connection_count = 0
        self.is_responding = threading.Event()
        self.is_responding.set()

    def start(self):
        self.server = SmtpServer((HOST, self.port), SmtpHandler)
        self.server.mailbox = self
        threading.Thread(target=self.server.serve_forever, daemon=True).start()

    def stop(self):
        self.server.shutdown()
        self.server.server_close()
