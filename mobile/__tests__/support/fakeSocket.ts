/** Replaces `socket.io-client` in every test. By default it connects and acknowledges with ok. */
class FakeSocket {
  id = undefined
  connected = false
  active = true
  listeners = {}

  on(event, listener) {
    this.listeners[event] = listener
    return this
  }

  off() {
    this.listeners = {}
    return this
  }

  timeout() {
    return this
  }

  connect() {
    void Promise.resolve().then(() => {
      const error = socketServer.isReachable ? socketServer.handshakeError : 'websocket error'
      if (error) {
        this.listeners.connect_error?.(new Error(error))
      } else if (!this.connected && this.listeners.connect) {
        this.connected = true
        this.id = `socket-${++socketServer.connectionCount}`
        this.listeners.connect()
      }
    })
    return this
  }

  disconnect(reason = 'io client disconnect') {
    if (this.connected) {
      this.connected = false
      this.id = undefined
      this.listeners.disconnect?.(reason)
    }
    return this
  }

  async emitWithAck(event, body) {
    await Promise.resolve()
    if (!this.connected) {
      throw new Error('socket has been disconnected')
    }
    socketServer.requests.push({ event, body })
    return socketServer.handlers[event]?.(body) ?? { ok: true }
  }
}

const createInitialState = () => ({
  socket: null,
  isReachable: true,
  /** The error code with which the handshake is refused. */
  handshakeError: null,
  connectionCount: 0,
  /** By event: a function from the body to the acknowledgement. */
  handlers: {},
  requests: [],
})

export const socketServer = {
  ...createInitialState(),
  /** Call inside `act`. */
  broadcast: (event, body) => socketServer.socket.listeners[event](body),
  /** Call inside `act` once the app is rendered. */
  setReachable: (isReachable) => {
    socketServer.isReachable = isReachable
    if (isReachable) {
      socketServer.socket?.connect()
    } else {
      socketServer.socket?.disconnect('transport close')
    }
  },
  reset: () => Object.assign(socketServer, createInitialState()),
}

export const io = () => {
  socketServer.socket = new FakeSocket().connect()
  return socketServer.socket
}
