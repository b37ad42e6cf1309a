import com.sonda.core.attestation.listLinks
import java.io.File
import java.security.cert.CertificateFactory

/** Prints a JSON object that records, for each PEM file in [pemPaths], whether all of its links are signed. */
fun main(pemPaths: Array<String>) {
    val factory = CertificateFactory.getInstance("X.509")
    val entries = pemPaths.map(::File).map { file ->
        val chain = file.inputStream().use { factory.generateCertificates(it).toList() }
        val links = listLinks(chain)
        "\"${file.name}\": ${links.isNotEmpty() && links.all { it.isSignatureValid() }}"
    }
    println(entries.joinToString(prefix = "{", postfix = "}"))
}
