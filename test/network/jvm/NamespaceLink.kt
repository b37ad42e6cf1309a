package com.sonda.networktest

import com.sonda.core.network.NetworkLink
import com.sonda.core.network.PendingPing
import java.net.DatagramSocket
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.NetworkInterface
import java.net.Socket
import java.util.concurrent.Callable
import java.util.concurrent.Executors

private const val PING_TIMEOUT_MS = 300

/** Stands in for Android's `Network`: the namespace routes by source address, as Android does by socket mark. */
class NamespaceLink(private val localAddress: InetAddress) : NetworkLink {
    private val networkInterface = NetworkInterface.getByInetAddress(localAddress)
    private val pingThreads = Executors.newCachedThreadPool()

    override fun bindSocket(socket: Socket) = socket.bind(InetSocketAddress(localAddress, 0))

    // DatagramExchange binds its query channel to localAddress itself.
    override fun bindSocket(socket: DatagramSocket) = Unit

    // The JVM offers ICMP only through this blocking call.
    override fun sendPing(address: InetAddress): PendingPing {
        val result = pingThreads.submit(Callable { address.isReachable(networkInterface, 0, PING_TIMEOUT_MS) })
        return object : PendingPing {
            override fun hasReply(): Boolean = result.isDone && result.get()

            override fun close() {
                result.cancel(true)
            }
        }
    }
}
