#include <ReactCommon/CxxTurboModuleUtils.h>
#include <TimepointSpecsJSI.h>
#include <jsi/hermes-interfaces.h>

#include <memory>
#include <string>

namespace facebook::react {
namespace {

/** Written in C++ because only C++ modules receive the JavaScript runtime. */
class TimeZoneCacheModule : public NativeTimeZoneCacheCxxSpec<TimeZoneCacheModule> {
 public:
  explicit TimeZoneCacheModule(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCacheCxxSpec(std::move(jsInvoker)) {}

  void reset(jsi::Runtime &runtime) {
    if (auto *hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      hermesRuntime->resetTimezoneCache();
    }
  }
};

bool registerModule() {
  registerCxxModuleToGlobalModuleMap(
      std::string(TimeZoneCacheModule::kModuleName), [](std::shared_ptr<CallInvoker> jsInvoker) {
        return std::make_shared<TimeZoneCacheModule>(std::move(jsInvoker));
      });
  return true;
}

// Initialized when the binary loads, which precedes the first JavaScript on both platforms.
[[maybe_unused]] const bool isModuleRegistered = registerModule();

} // namespace
} // namespace facebook::react
