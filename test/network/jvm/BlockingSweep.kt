package com.sonda.networktest

import java.io.IOException
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.Socket
import java.util.concurrent.Callable
import java.util.concurrent.Executors

private const val THREAD_COUNT = 8
private const val HOST_TIMEOUT_MS = 150
private const val ECHO_PORT = 7

/** The benchmark's baseline: one blocking connect per address. Returns the number of hosts found. */
fun runBlockingSweep(addresses: List<InetAddress>): Int {
    val threadPool = Executors.newFixedThreadPool(THREAD_COUNT)
    val results = threadPool.invokeAll(addresses.map { address -> Callable { isHostAnswering(address) } })
    threadPool.shutdown()
    return results.count { it.get() }
}

private fun isHostAnswering(address: InetAddress): Boolean = try {
    Socket().use { it.connect(InetSocketAddress(address, ECHO_PORT), HOST_TIMEOUT_MS) }
    true
} catch (exception: IOException) {
    "Connection refused" in exception.message.orEmpty()
}
