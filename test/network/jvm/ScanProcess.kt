package com.sonda.networktest

import com.sonda.core.classifyException
import com.sonda.core.network.Datagram
import com.sonda.core.network.NetworkScan
import com.sonda.core.network.ScanListener
import com.sonda.core.network.ScanProgress
import com.sonda.core.network.Subnet
import com.sonda.core.network.parseIpv4Address
import java.io.IOException
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.NetworkInterface
import java.util.Base64
import kotlin.concurrent.thread
import kotlin.system.exitProcess

private val scansById = mutableMapOf<String, NetworkScan>()

/** Takes the role of `NetworkBridge`: reads `COMMAND SCAN_ID ARGUMENT...` lines and prints JSON events. */
fun main() {
    val interfaceNames = NetworkInterface.getNetworkInterfaces().toList().map { it.name }
    check(interfaceNames.all { it == "lo" || it.startsWith("sonda-") }) {
        "Refusing to scan outside the test namespace: interfaces are $interfaceNames"
    }
    for (line in generateSequence(::readlnOrNull)) {
        val (command, scanId) = line.split(' ')
        val arguments = line.split(' ').drop(2)
        when (command) {
            "run" -> startScan(scanId, arguments)
            "send" -> scansById.getValue(scanId).enqueueDatagrams(listOf(parseDatagram(arguments)))
            "cancel" -> scansById.getValue(scanId).cancel()
            "baseline" -> printEvent("end", scanId, "\"value\":${runBlockingSweep(arguments.map(::parseIpv4Address))}")
        }
    }
    exitProcess(0)
}

private fun startScan(scanId: String, arguments: List<String>) {
    val subnet = Subnet(parseIpv4Address(arguments[0]), arguments[1].toInt())
    val scan = NetworkScan(subnet, arguments.drop(2).map(::parseIpv4Address), PrintingListener(scanId))
    scansById[scanId] = scan
    thread {
        val factField = try {
            "\"value\":\"${scan.run(NamespaceLink(subnet.localAddress)).jsonName}\""
        } catch (exception: IOException) {
            "\"missing\":\"${classifyException(exception).jsonName}\""
        }
        printEvent("end", scanId, factField)
    }
}

private fun parseDatagram(arguments: List<String>): Datagram {
    val (address, port, payload) = arguments
    return Datagram(InetSocketAddress(parseIpv4Address(address), port.toInt()), Base64.getDecoder().decode(payload))
}

private fun printEvent(name: String, scanId: String, jsonFields: String) =
    println("""{"event":"$name","scanId":$scanId,$jsonFields}""")

private class PrintingListener(private val scanId: String) : ScanListener {
    override fun onProgress(progress: ScanProgress) {
        val (phase, completedCount, totalCount) = progress
        val jsonFields = """"phase":"${phase.jsonName}","completedCount":$completedCount,"totalCount":$totalCount"""
        printEvent("progress", scanId, jsonFields)
    }

    override fun onHosts(addresses: List<InetAddress>) =
        printEvent("host", scanId, "\"addresses\":${addresses.map { "\"${it.hostAddress}\"" }}")

    override fun onDatagrams(datagrams: List<Datagram>) {
        val jsonObjects = datagrams.map {
            val payload = Base64.getEncoder().encodeToString(it.payload)
            """{"address":"${it.peer.address.hostAddress}","port":${it.peer.port},"payload":"$payload"}"""
        }
        printEvent("datagram", scanId, "\"datagrams\":$jsonObjects")
    }
}
