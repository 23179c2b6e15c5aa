// Runs the phones' codec between standard input and output. Sound is raw floats, and each packet
// follows its length in one byte. Usage: transcode encode|decode RATE BITRATE SAMPLES_PER_PACKET
#include <VoiceCodec.h>

#include <cstdio>
#include <string>
#include <vector>

int main(int, char** argv) try {
  const int sampleRate = std::stoi(argv[2]);
  std::vector<float> pcm(std::stoi(argv[4]));
  std::vector<uint8_t> packet(UINT8_MAX);

  if (std::string(argv[1]) == "encode") {
    const goodcheck::Encoder encoder(sampleRate, std::stoi(argv[3]));
    while (std::fread(pcm.data(), sizeof(float), pcm.size(), stdin) == pcm.size()) {
      const int bytes = encoder.encode(pcm, packet);
      std::putchar(bytes);
      std::fwrite(packet.data(), 1, bytes, stdout);
    }
  } else {
    const goodcheck::Decoder decoder(sampleRate);
    for (int length; (length = std::getchar()) != EOF;) {
      const size_t bytes = std::fread(packet.data(), 1, length, stdin);
      std::fwrite(pcm.data(), sizeof(float), decoder.decode({packet.data(), bytes}, pcm), stdout);
    }
  }
} catch (const std::exception& error) {
  std::fputs(error.what(), stderr);
  return 1;
}
